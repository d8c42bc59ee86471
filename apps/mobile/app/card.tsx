export { CardLinkScreen as default } from "@/screens/CardLinkScreen";
