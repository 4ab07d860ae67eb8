export { PaywallScreen as default } from '../components/account/premium/PaywallScreen';
