import { refreshSession, requestCode, signOut, verifyCode } from '@doglife/domain/api/auth';
import { accountOf, findOrCreateUser } from '../accounts/accounts';
import { clientAddress } from '../http/client-address';
import { overLimit } from '../http/rate-limit';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { issueCode, redeemCode } from './codes';
import { accessTokenOf, cookieToken, isFromOwnPage, setTokenCookies } from './credentials';
import { endSignIn, renewSignIn, startSignIn } from './sign-ins';

export const authRoutes = [
  route(requestCode, async ({ input, services, c }) => {
    const { config, mailer, log } = services;
    const refusal =
      (await overLimit(services, 'codesPerClient', clientAddress(c, config))) ??
      (await overLimit(services, 'codesPerAddress', input.email));
    if (refusal) return refusal;
    const code = await issueCode(services, input.email);
    try {
      await mailer.sendCode(input.email, code, input.language);
      return {};
    } catch (error) {
      // Only the code: a mail server's message may quote the address.
      log.error({ code: (error as { code?: string }).code }, 'mail was not sent');
      return new Refusal(503, 'mail-failed', 'The code could not be sent. Try again later.');
    }
  }),

  route(verifyCode, async ({ input, services, c }) => {
    if (input.useCookies && !isFromOwnPage(c)) {
      return new Refusal(403, 'wrong-origin', 'Cookies are only for the pages of this server.');
    }
    const result = await services.db.transaction().execute(async (tx) => {
      const refusal = await redeemCode(tx, services, input.email, input.code);
      if (refusal) return refusal;
      const user = await findOrCreateUser(tx, input.email, services.now());
      if (user.suspended) return new Refusal(403, 'suspended', 'This account is suspended.');
      return { account: accountOf(user), tokens: await startSignIn(tx, services, user.id) };
    });
    if (result instanceof Refusal) return result;
    if (!input.useCookies) return { account: result.account, ...result.tokens };
    await endSignIn(services, { refreshToken: cookieToken(c, 'refreshToken') });
    setTokenCookies(c, result.tokens);
    return { account: result.account };
  }),

  route(refreshSession, async ({ input, services, c }) => {
    const tokens = await renewSignIn(
      services,
      input.refreshToken ?? cookieToken(c, 'refreshToken'),
    );
    if (tokens instanceof Refusal) return tokens;
    if (input.refreshToken) return tokens;
    setTokenCookies(c, tokens);
    return {};
  }),

  route(signOut, async ({ input, services, c }) => {
    const refreshToken = input.refreshToken ?? cookieToken(c, 'refreshToken');
    await endSignIn(services, { refreshToken, accessToken: accessTokenOf(c) });
    if (isFromOwnPage(c)) setTokenCookies(c, null);
    return {};
  }),
];
