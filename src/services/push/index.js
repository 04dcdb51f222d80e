export { localNotifications } from "./localNotifications";
export { createSocketPushService } from "./socketPushService";
