export { NotificationsScreen as default } from '../../components/community/feed/members/NotificationsScreen';
