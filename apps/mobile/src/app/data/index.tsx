export { DataScreen as default } from '../../components/userData/DataScreen';
