export { MatchScreen as default } from "@/screens/MatchScreen";
