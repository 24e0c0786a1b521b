export const routineScreens = <></>;
