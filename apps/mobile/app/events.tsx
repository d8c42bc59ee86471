export { EventPickerScreen as default } from "@/screens/EventPickerScreen";
