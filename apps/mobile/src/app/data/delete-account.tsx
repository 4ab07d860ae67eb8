export { DeleteAccountScreen as default } from '../../components/userData/accountDeletion/DeleteAccountScreen';
