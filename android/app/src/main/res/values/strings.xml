<resources>
    <string name="app_name">Civil Code</string>
    <string name="widget_daily">Article of the day</string>
    <string name="widget_daily_about">An article of the Civil Code each day.</string>
    <string name="widget_favourite">A favourite</string>
    <string name="widget_favourite_about">One of your favourites each day.</string>
    <string name="widget_invitation">Tap to open today’s article.</string>
</resources>
