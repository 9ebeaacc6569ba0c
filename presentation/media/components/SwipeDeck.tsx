import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel";
import { AppText } from "@/presentation/components/AppText";
import { IconButton } from "@/presentation/components/IconButton";
import { useTexts } from "@/presentation/hooks/useTexts";
import { mediaTexts } from "../media.texts";

/** The one importer of the carousel and its animation libraries. Load it through `MediaCarousel`. */
export default function SwipeDeck({
  slides,
}: {
  slides: ReactElement[];
}): ReactNode {
  const t = useTexts(mediaTexts);
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(0);
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Carousel
        ref={carousel}
        data={slides}
        renderItem={({ item }) => item}
        loop={false}
        renderWindowSize={3}
        style={{ flex: 1 }}
        onSnapToItem={setShown}
        // An upright swipe must still scroll the page.
        onConfigurePanGesture={(pan) => {
          pan.activeOffsetX([-10, 10]);
          pan.config.touchAction = "pan-y";
        }}
      />
      <View className="absolute bottom-3 right-3 flex-row items-center rounded-full bg-ink/70">
        <IconButton
          icon="chevron-back"
          label={t.previous}
          disabled={shown === 0}
          onPress={() => carousel.current?.prev()}
        />
        <AppText variant="label" aria-live="polite">
          {`${shown + 1} / ${slides.length}`}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t.next}
          disabled={shown === slides.length - 1}
          onPress={() => carousel.current?.next()}
        />
      </View>
    </GestureHandlerRootView>
  );
}
