export { MyTeamScreen as default } from "@/screens/MyTeamScreen";
