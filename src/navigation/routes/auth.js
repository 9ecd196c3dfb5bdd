import SignInCodeScreen from '../../screens/auth/SignInCodeScreen.js';
import SignInScreen from '../../screens/auth/SignInScreen.js';

export const routes = { SignIn: SignInScreen, SignInCode: SignInCodeScreen };
