export { CardScannerScreen as default } from "@/screens/CardScannerScreen";
