import "@expo/metro-runtime";
import { Platform } from "react-native";
import { deviceServices } from "@/presentation/root/device-services";
import { registerApp } from "@/presentation/root/register-app";
import { localPushGateway } from "./local-push-gateway";
import { ReviewSheet, showReviewSheet } from "./ReviewSheet";

registerApp(
  {
    ...deviceServices,
    push: localPushGateway(deviceServices.push),
    ...(Platform.OS === "web" && { requestReview: showReviewSheet }),
  },
  <ReviewSheet />,
);
