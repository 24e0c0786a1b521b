export const deviceScreens = <></>;
