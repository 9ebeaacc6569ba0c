export { MainTabs as default } from "@/presentation/root/MainTabs";
