export { NotificationsScreen as default } from '../../components/community/members/NotificationsScreen';
