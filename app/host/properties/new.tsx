import { backOfficeScreen } from "@/presentation/sections/on-demand";

export default backOfficeScreen("ListingFormScreen");
