@font-face {
  font-family: IBMPlexMono-Regular;
  src: url("@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf");
}

@font-face {
  font-family: IBMPlexMono-SemiBold;
  src: url("@expo-google-fonts/ibm-plex-mono/600SemiBold/IBMPlexMono_600SemiBold.ttf");
}

@font-face {
  font-family: IBMPlexSans-Regular;
  src: url("@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf");
}

@font-face {
  font-family: IBMPlexSans-SemiBold;
  src: url("@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf");
}
