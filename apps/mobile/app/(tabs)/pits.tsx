export { PitMapScreen as default } from "@/screens/PitMapScreen";
