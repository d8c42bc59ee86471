export { FollowedTeamsScreen as default } from "@/screens/FollowedTeamsScreen";
