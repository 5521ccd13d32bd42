export { RepairScreen as default } from '../features/shell/repair-screen';
