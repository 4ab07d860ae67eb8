export { DataImportScreen as default } from '../../components/userData/import/DataImportScreen';
