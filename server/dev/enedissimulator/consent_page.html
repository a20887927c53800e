<!doctype html>
<html lang="{{.Translate `en` `fr`}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>{{.Translate "Share your meter data" "Partager vos données de comptage"}}</title>
    <style>
      * { box-sizing: border-box; }
      body { margin: 0; background: #f2f5fa; color: #1b2440; font: 16px/1.5 system-ui, sans-serif; }
      header { padding: 18px 20px; background: #1d3fa8; color: #fff; font-weight: 700; text-align: center; }
      main { max-width: 460px; margin: 0 auto; padding: 20px 16px; }
      form { padding: 24px 20px; border-radius: 14px; background: #fff; box-shadow: 0 2px 12px #1b24401a; }
      h1 { margin: 0 0 8px; font-size: 22px; line-height: 1.25; }
      p { margin: 0 0 12px; }
      ul { margin: 0 0 20px; padding: 0; list-style: none; }
      li { padding: 10px 0; border-bottom: 1px solid #e2e7f2; }
      li::before { margin-right: 10px; color: #1f7a3d; font-weight: 700; content: '✓'; }
      label { display: block; margin-bottom: 6px; font-weight: 600; }
      input, button { width: 100%; min-height: 48px; margin-bottom: 12px; border-radius: 10px; font: inherit; }
      input { padding: 0 14px; border: 1px solid #6b7594; letter-spacing: 0.08em; }
      button { border: 2px solid #1d3fa8; background: #1d3fa8; color: #fff; font-weight: 600; cursor: pointer; }
      button:active { opacity: 0.8; }
      button[value='refuse'] { margin: 0; background: #fff; color: #1d3fa8; }
      [role='alert'] { padding: 12px; border-radius: 10px; background: #fdecea; color: #9c1c12; }
      footer { padding: 16px 8px; color: #515b78; font-size: 14px; text-align: center; }
    </style>
  </head>
  <body>
    <header>{{.Translate "Data Connect simulator" "Simulateur Data Connect"}}</header>
    <main>
      <form method="post">
        <h1>{{.Translate "Share your meter data with Voltine" "Partager vos données avec Voltine"}}</h1>
        <p>{{.Translate "For 3 years, or until you stop it, Voltine may read:" "Pendant 3 ans, sauf retrait de votre part, Voltine pourra lire :"}}</p>
        <ul>
          <li>{{.Translate "Your half-hourly and daily use" "Votre consommation détaillée"}}</li>
          <li>{{.Translate "The energy that you export" "L’énergie que vous injectez"}}</li>
          <li>{{.Translate "Your off-peak hours" "Vos heures creuses"}}</li>
        </ul>
        <label for="meterRef">{{.Translate "Meter number" "Numéro de compteur"}}</label>
        <input id="meterRef" name="meterRef" inputmode="numeric" autocomplete="off" value="{{.MeterRef}}" />
        {{if .IsInvalid}}
        <p role="alert">{{.Translate "Enter the 14 digits of the meter number." "Saisissez les 14 chiffres du numéro."}}</p>
        {{end}}
        {{if .IsAlreadyShared}}
        <p role="alert">{{.Translate "You already share this meter with Voltine." "Vous partagez déjà ce compteur avec Voltine."}}</p>
        <button name="decision" value="revoke">{{.Translate "Delete the earlier consent" "Supprimer le partage précédent"}}</button>
        {{else}}
        <button name="decision" value="share">{{.Translate "Share my data" "Partager mes données"}}</button>
        {{end}}
        <button name="decision" value="refuse">{{.Translate "Refuse" "Refuser"}}</button>
      </form>
      <footer>{{.Translate "This page replaces Enedis’s during development." "Cette page remplace celle d’Enedis en développement."}}</footer>
    </main>
  </body>
</html>
