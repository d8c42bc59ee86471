export { CardEditorScreen as default } from "@/screens/CardEditorScreen";
