import { renderPage } from '../render-page';
import { ConsoleApp } from './ConsoleApp';
import { GoogleSignIn } from './sign-in/GoogleSignIn';

renderPage(<ConsoleApp SignIn={GoogleSignIn} />);
