import { ConsoleApp, renderPage } from '@ekraah/web/console';
import { TestSignIn } from './TestSignIn';

renderPage(<ConsoleApp SignIn={TestSignIn} />);
