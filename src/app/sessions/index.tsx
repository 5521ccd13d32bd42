export { AllSessionsScreen as default } from '../../features/history/all-sessions-screen';
