export { AddSessionScreen as default } from '../../features/history/add-session-screen';
