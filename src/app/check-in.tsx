export { PreCheckInScreen as default } from '../features/session/check-in';
