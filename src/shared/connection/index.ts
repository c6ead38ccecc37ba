export { callServer } from './callServer';
export { connection } from './connection';
export { DeadlinePassed, withDeadline } from './withDeadline';
