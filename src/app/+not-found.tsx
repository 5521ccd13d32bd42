export { NotFoundScreen as default } from '../features/navigation/stack-screen';
