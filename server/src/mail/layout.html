<!doctype html>
<html lang="{language}">
  <body style="margin: 0; padding: 24px 16px; background: #f8fafc">
    <div dir="{direction}" style="max-width: 440px; margin: auto; padding: 24px; border: 1px solid #e2e8f0; border-radius: 16px; background: #fff; color: #0f172a; font: 16px/{line_height} Inter, system-ui, 'Noto Nastaliq Urdu', sans-serif">
      <p style="margin-top: 0; color: #1560d4; font-size: 22px; font-weight: bold">{product_name}</p>
      <p>{introduction}</p>
      <p dir="ltr" style="padding: 16px; border-radius: 14px; background: #e6f0fe; font-size: 24px; font-weight: bold; line-height: 1.5; text-align: center; overflow-wrap: anywhere">{value}</p>
      <p style="margin-bottom: 0; color: #5b6b82; font-size: 14px">{note}</p>
    </div>
  </body>
</html>
