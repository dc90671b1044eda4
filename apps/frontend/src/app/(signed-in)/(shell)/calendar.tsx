export { CalendarRoute as default } from "../../../components/Planning/mounts";
