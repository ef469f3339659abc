export { ForgotPasswordScreen } from './forgot-password-screen';
export { SignInScreen } from './sign-in-screen';
