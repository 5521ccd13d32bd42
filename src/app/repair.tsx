export { RepairScreen as default } from '../features/storage/repair-screen';
