export { CardsScreen as default } from "@/screens/CardsScreen";
