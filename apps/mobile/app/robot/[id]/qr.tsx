export { CardQrScreen as default } from "@/screens/CardQrScreen";
