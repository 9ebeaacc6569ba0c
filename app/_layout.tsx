export { AppShell as default } from "@/presentation/root/AppShell";
export { CrashScreen as ErrorBoundary } from "@/presentation/root/CrashScreen";
