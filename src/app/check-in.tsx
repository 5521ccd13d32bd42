export { PreCheckInScreen as default } from '../features/session/pre-check-in-screen';
