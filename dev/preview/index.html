<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Clinch preview</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="./fonts.css">
    <link rel="stylesheet" href="./panel.css">
  </head>
  <body>
    <iframe id="phone" title="Clinch" src="./app.html" allow="microphone"></iframe>
    <aside>
      <h1>Developer controls</h1>
      <form id="controls">
        <h2>Network</h2>
        <label><input type="checkbox" name="isOffline"> No signal</label>
        <label><input type="checkbox" name="isWifi"> On Wi-Fi</label>
        <label>Uploads
          <select name="uploads">
            <option value="normal">Normal</option>
            <option value="slow">Slow</option>
            <option value="failing">Failing</option>
          </select>
        </label>
        <h2>Phone</h2>
        <label><input type="checkbox" name="isCameraDenied"> Camera denied</label>
        <label><input type="checkbox" name="isMicrophoneDenied"> Microphone denied</label>
        <label><input type="checkbox" name="isStorageFull"> Storage full</label>
        <label><input type="checkbox" name="isStorageFailing"> Database writes fail</label>
        <label>Clock
          <select name="clockOffsetMs">
            <option value="-86400000">1 day behind</option>
            <option value="0">Right</option>
            <option value="46800000">13 hours ahead</option>
            <option value="172800000">2 days ahead</option>
            <option value="3628800000">6 weeks ahead</option>
          </select>
        </label>
        <button type="button" id="interrupt">Incoming call</button>
      </form>
      <h2>Test logins</h2>
      <dl id="logins"></dl>
      <h2>Latest email</h2>
      <p id="email">None yet</p>
    </aside>
    <script type="module" src="./panel.js"></script>
  </body>
</html>
