// In a browser each gesture listens to its own element.
export { Fragment as GestureRoot } from "react";
