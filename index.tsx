import "@expo/metro-runtime";
import { deviceServices } from "@/presentation/root/device-services";
import { registerApp } from "@/presentation/root/register-app";

registerApp(deviceServices);
