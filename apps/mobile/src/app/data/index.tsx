export { DataScreen as default } from '../../components/userData/import/DataScreen';
