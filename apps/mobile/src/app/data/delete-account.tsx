export { DeleteAccountScreen as default } from '../../components/accountDeletion/DeleteAccountScreen';
