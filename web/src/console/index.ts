export { Button } from '../components';
export { renderPage } from '../render-page';
export { ErrorText } from './components';
export { ConsoleApp } from './ConsoleApp';
export type { SignInProps } from './sign-in/SignInPage';
