import type { ReactNode } from "react";

export const TeamAlertSwitch: (props: { teamNumber: number }) => ReactNode = () => null;
