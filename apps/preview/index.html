<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Departure Tracker preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        background: #8a909b;
      }
      input {
        outline: none;
      }
      #root {
        display: flex;
        height: 100vh;
        max-width: 430px;
        margin: auto;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
