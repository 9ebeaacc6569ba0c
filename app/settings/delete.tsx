import { serviceScreen } from "@/presentation/sections/on-demand";

export default serviceScreen("DeleteAccountScreen");
