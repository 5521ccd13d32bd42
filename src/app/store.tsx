export { StoreScreen as default } from '../features/purchases/store-screen';
