import "@expo/metro-runtime";
import { Platform } from "react-native";
import { deviceServices } from "@/presentation/root/device-services";
import { registerApp } from "@/presentation/root/register-app";
import { DrawnMap } from "./DrawnMap";
import { localPushGateway } from "./local-push-gateway";
import { ReviewSheet, showReviewSheet } from "./ReviewSheet";

registerApp({
  ...deviceServices,
  MapView: deviceServices.MapView ?? DrawnMap,
  push: localPushGateway(deviceServices.push),
  ...(Platform.OS === "web" && {
    requestReview: showReviewSheet,
    Overlay: ReviewSheet,
  }),
});
