export { CalendarScreen } from "../Calendar/CalendarScreen";
export { openServerEvents } from "../Events/EventList";
export { SharedEvent } from "../Events/SharedEvent";
export { openNote } from "../Notes/NotePage";
export { openPollForm } from "../Polls/PollFormPage";
