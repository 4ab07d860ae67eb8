export { DataImportScreen as default } from '../../components/userData/DataImportScreen';
