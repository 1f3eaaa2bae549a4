// Runs a command in the server's virtual environment, with the development DATABASE_URL.
import {POETRY_RUN, runCommand} from './commands';
import {createEnvironment} from './environment';

runCommand([...POETRY_RUN, ...process.argv.slice(2)], createEnvironment(false));
