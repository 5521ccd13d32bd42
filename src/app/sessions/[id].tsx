export { SessionDetailScreen as default } from '../../features/history/session-detail-screen';
