export { CardScreen as default } from "@/screens/CardScreen";
