// The emulator's function discovery does not inherit the environment, and Google's libraries would probe the network.
process.env.METADATA_SERVER_DETECTION = 'none'
