export { SignInAgainScreen as default } from '@/features/account/sign-in-again-screen';
