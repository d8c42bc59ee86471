export { AnnouncementsScreen as default } from "@/screens/AnnouncementsScreen";
