import { CODE_MINUTES } from '@doglife/domain/api/auth';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';

const MESSAGES = {
  en: (code: string) => ({
    subject: 'Your Dog Life sign-in code',
    text: `${code} is your Dog Life sign-in code. It works once, for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this message.\n`,
  }),
  ko: (code: string) => ({
    subject: 'Dog Life 로그인 코드',
    text: `Dog Life 로그인 코드는 ${code}입니다. ${CODE_MINUTES}분 동안 한 번만 쓸 수 있어요.\n\n요청한 적이 없다면 이 메일은 무시해 주세요.\n`,
  }),
};

export interface Mailer {
  sendCode(email: string, code: string, language: keyof typeof MESSAGES): Promise<void>;
  /** Connects and signs in, and sends nothing. */
  verify(): Promise<unknown>;
}

/** With no SMTP server, the code goes to the terminal and nowhere else. */
export function createMailer(
  { SMTP_URL, MAIL_FROM }: Config,
  print: (line: string) => void,
): Mailer {
  const transport = SMTP_URL
    ? createTransport({
        url: SMTP_URL,
        connectionTimeout: 5000,
        greetingTimeout: 5000,
        socketTimeout: 10_000,
      })
    : null;
  return {
    async sendCode(email, code, language) {
      if (!transport) return print(`Sign-in code for ${email}: ${code}`);
      await transport.sendMail({
        from: MAIL_FROM,
        to: { name: '', address: email },
        ...MESSAGES[language](code),
      });
    },
    verify: async () => transport?.verify(),
  };
}
